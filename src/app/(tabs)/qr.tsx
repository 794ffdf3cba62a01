export { QrScreen as default } from '../../features/qr/QrScreen';
