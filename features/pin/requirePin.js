// SCAFFOLD
export async function requirePin() {
    return true;
}
