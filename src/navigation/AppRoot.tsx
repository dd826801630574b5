export { LaunchScreen as default } from '../screens/shared/LaunchScreen';
