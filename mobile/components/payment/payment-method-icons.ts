import CreditCard from 'lucide-react-native/icons/credit-card';
import QrCode from 'lucide-react-native/icons/qr-code';

export const PAYMENT_METHOD_ICONS = { pix: QrCode, card: CreditCard };
