import { NativeModules } from 'react-native';

// Android's dialogs, which the picker looks up on import. They stay open until a test answers.
const DIALOGS = [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
];

for (const name of DIALOGS) {
  NativeModules[name] = { open: () => new Promise(() => undefined), dismiss: async () => true };
}
