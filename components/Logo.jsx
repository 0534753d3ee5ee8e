import { Image } from 'expo-image';

export default function Logo({ size }) {
    return <Image aria-hidden alt="" source={require('../assets/logo.png')} style={{ width: size, height: size }} />;
}
