import { Image } from 'react-native';

/** @param {{ size: number }} props */
export function Logo({ size }) {
  return (
    <Image
      source={require('../../assets/images/logo.png')}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}
