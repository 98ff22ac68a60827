export { Modal as NestableModal } from 'react-native';
