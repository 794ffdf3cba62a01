export { redirectSystemPath } from '../features/check/incomingLinks/incomingUrl';
