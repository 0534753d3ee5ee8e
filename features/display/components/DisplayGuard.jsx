// SCAFFOLD
export default function DisplayGuard({ children }) {
    return children;
}
