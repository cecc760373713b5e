import Mail from 'lucide-react-native/icons/mail';
import type { TextFieldProps } from '@/components/ui/TextField';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: 'Email',
  icon: Mail,
  placeholder: 'you@school.org',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers saved passwords only for a field whose content type is username.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};
