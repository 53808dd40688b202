import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import { FormikProvider, useFormik } from 'formik';
import { object, string } from 'yup';

import '@/i18n';

import {
  AppText,
  FormDateField,
  FormSegmentedControl,
  FormSubmitButton,
  FormTextField,
  NavigationHeader,
  OverlayProvider,
  Screen,
  useDiscardGuard,
} from '..';

const Stack = createNativeStackNavigator();
const SPECIES_OPTIONS = [
  { value: 'dog', label: 'Dog' },
  { value: 'cat', label: 'Cat' },
];

function Editor({ navigation, onSave }) {
  const formik = useFormik({
    initialValues: { name: '', species: 'dog', birthDate: '2022-03-04' },
    validationSchema: object({ name: string().required('Enter a name.') }),
    onSubmit: async (values) => {
      await onSave(values);
      navigation.goBack();
    },
  });
  useDiscardGuard(formik);

  return (
    <FormikProvider value={formik}>
      <Screen header={<NavigationHeader title="New pet" />} footer={<FormSubmitButton label="Save" />}>
        <FormTextField name="name" label="Name" />
        <FormSegmentedControl name="species" label="Species" options={SPECIES_OPTIONS} />
        <FormDateField name="birthDate" label="Birthday" isOptional />
      </Screen>
    </FormikProvider>
  );
}

function renderEditor() {
  const onSave = jest.fn();
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => <AppText>Your pets</AppText>}</Stack.Screen>
        <Stack.Screen name="Editor">
          {({ navigation }) => <Editor navigation={navigation} onSave={onSave} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: OverlayProvider },
  );
  return onSave;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function enterName() {
  return userEvent.type(screen.getByLabelText('Name'), 'Mila');
}

it('shows the error of an invalid field instead of submitting', async () => {
  const onSave = renderEditor();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(onSave).not.toHaveBeenCalled();
});

it('submits the value of each bound field', async () => {
  const onSave = renderEditor();

  await enterName();
  await userEvent.press(screen.getByRole('radio', { name: 'Cat' }));
  await pressButton('Clear Birthday');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ name: 'Mila', species: 'cat', birthDate: null });
});

describe('useDiscardGuard', () => {
  it('leaves an unchanged form without asking', async () => {
    renderEditor();

    await pressButton('Back');

    expect(screen.getByText('Your pets')).toBeOnTheScreen();
  });

  it('keeps the input when the user cancels', async () => {
    renderEditor();
    await enterName();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mila');
  });

  it('leaves when the user discards', async () => {
    renderEditor();
    await enterName();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Your pets')).toBeOnTheScreen();
  });

  it('leaves after a save without asking', async () => {
    renderEditor();
    await enterName();

    await pressButton('Save');

    expect(await screen.findByText('Your pets')).toBeOnTheScreen();
  });
});
