import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow, type RowContent } from '../ListRow';
import { Touchable } from '../Touchable';

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** The whole row is the control; the switch only displays its value. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable role="switch" aria-checked={value} isDisabled={isDisabled} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
