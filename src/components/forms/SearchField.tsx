import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';
import { IconButton } from '../IconButton';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;

  return (
    <TextField
      role="searchbox"
      isLabelHidden
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        value !== '' && (
          <IconButton icon={X} variant="plain" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
