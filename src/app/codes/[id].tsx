export { QrDetailScreen as default } from '../../features/qr/QrDetailScreen';
