import { usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { newId } from '../../api/device/ids';
import { uses12HourClock } from '../../api/device/locale';
import { scheduler } from '../../api/device/notifications';
import { Button } from '../../components/base/Button';
import { Chip } from '../../components/base/Choice';
import { Section } from '../../components/base/Group';
import { ErrorText } from '../../components/base/Notice';
import { Page } from '../../components/base/Page';
import { Sheet } from '../../components/base/Sheet';
import { TextField } from '../../components/base/TextField';
import { layout } from '../../components/theme/layout';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { saveReminder } from '../../redux/remindersSlice';
import { syncRequested } from '../../redux/scheduleSlice';
import { weekdayName, WEEKDAYS, weekdayShort } from '../../utils/format/weekdays';
import { fromForm, NEW_REMINDER, reminderSchema, toForm } from '../../utils/reminders/form';
import { TimeFields } from './TimeFields';

/** @param {import('../navigation/routes').StackProps<'ReminderForm'>} props */
export function ReminderFormPage({ navigation, route }) {
  const dispatch = useAppDispatch();
  // Fixed for the form's life, so that a double tap on Save cannot make two reminders.
  const [id] = useState(() => route.params.id ?? newId());
  const existing = useAppSelector(state => route.params.id && state.reminders.entities[id]) || null;
  const hour12 = uses12HourClock();
  const [saved, setSaved] = useState(false);
  const [leave, setLeave] = useState(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );

  const form = useFormik({
    initialValues: toForm(existing ?? NEW_REMINDER, hour12),
    validationSchema: reminderSchema(hour12),
    async onSubmit(values, { setStatus }) {
      const reminder = { ...fromForm(values), id, enabled: existing?.enabled ?? true };
      const refusal = dispatch(saveReminder(reminder));
      setStatus(refusal);
      if (!refusal) {
        setSaved(true);
        // The system prompts only while the rider has not answered.
        const sync = () => dispatch(syncRequested());
        scheduler.requestAccess().then(sync, sync);
      }
    },
  });
  const { values, errors, setFieldValue } = form;

  usePreventRemove(form.dirty && !saved, ({ data }) => setLeave(data.action));
  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [saved, navigation]);

  /** @param {number} day */
  const flip = day =>
    setFieldValue(
      'weekdays',
      WEEKDAYS.filter(other => values.weekdays.includes(other) !== (other === day)),
    );

  return (
    <Page title={existing ? 'Edit reminder' : 'New reminder'} onBack={navigation.goBack}>
      <TimeFields values={values} onChange={setFieldValue} />
      <ErrorText>{form.submitCount > 0 && (errors.hour ?? errors.minute)}</ErrorText>
      <Section title="Days">
        <View role="group" aria-label="Days" style={layout.wrap}>
          {WEEKDAYS.map(day => (
            <Chip
              key={day}
              role="checkbox"
              aria-label={weekdayName(day)}
              text={weekdayShort(day)}
              checked={values.weekdays.includes(day)}
              onPress={() => flip(day)}
            />
          ))}
        </View>
        <ErrorText>{errors.weekdays?.toString()}</ErrorText>
      </Section>
      <TextField
        label="Label (optional)"
        placeholder="Commute"
        testID="reminder-label"
        value={values.label}
        error={errors.label}
        onChangeText={form.handleChange('label')}
        onSubmitEditing={form.submitForm}
      />
      <ErrorText>{form.status}</ErrorText>
      <Button main label="Save" testID="save-reminder" onPress={form.submitForm} />
      {leave && (
        <Sheet title="Discard your changes?" onClose={() => setLeave(null)}>
          <Button main label="Keep editing" onPress={() => setLeave(null)} />
          <Button label="Discard" onPress={() => navigation.dispatch(leave)} />
        </Sheet>
      )}
    </Page>
  );
}
