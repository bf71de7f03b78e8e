/** @import { ReminderForm } from '../../utils/reminders/form' */
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/base/Choice';
import { TextField } from '../../components/base/TextField';
import { layout } from '../../components/theme/layout';
import { TYPE } from '../../components/theme/tokens';
import { capitalised } from '../../utils/format/text';

const PARTS = /** @type {const} */ (['hour', 'minute']);

/** @param {{ values: ReminderForm, onChange: (field: keyof ReminderForm, value: string) => void }} props */
export function TimeFields({ values, onChange }) {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        {PARTS.map(part => (
          <View key={part} style={layout.fill}>
            <TextField
              label={capitalised(part)}
              testID={`reminder-${part}`}
              inputMode="numeric"
              selectTextOnFocus
              maxFontSizeMultiplier={TYPE.title.maxScale}
              value={values[part]}
              onChangeText={text => onChange(part, text)}
              style={styles.digits}
            />
          </View>
        ))}
      </View>
      {values.period && (
        <Choice
          label="Morning or afternoon"
          options={[
            ['AM', 'AM'],
            ['PM', 'PM'],
          ]}
          value={values.period}
          onChange={period => onChange('period', period)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: TYPE.title.size, fontWeight: '700', textAlign: 'center' },
});
