import { Path, type PathProps } from 'react-native-svg';

export function RouteLine(props: PathProps) {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}
