export { CheckScreen as default } from '../../features/check/home/CheckScreen';
