import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from './screens/About/AboutScreen';
import { BackupScreen } from './screens/Backup/BackupScreen';
import { ClientEditorScreen } from './screens/ClientEditor/ClientEditorScreen';
import { ClientListScreen } from './screens/ClientList/ClientListScreen';
import { FieldEditorScreen } from './screens/FieldEditor/FieldEditorScreen';
import { FormPagePickerScreen } from './screens/FormPagePicker/FormPagePickerScreen';
import { HistoryScreen } from './screens/History/HistoryScreen';
import { LicensesScreen } from './screens/Licenses/LicensesScreen';
import { MonthlyReportScreen } from './screens/MonthlyReport/MonthlyReportScreen';
import { MonthlyReportPreviewScreen } from './screens/MonthlyReportPreview/MonthlyReportPreviewScreen';
import { PdfPreviewScreen } from './screens/PdfPreview/PdfPreviewScreen';
import { RestoreScreen } from './screens/Restore/RestoreScreen';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import { SignatureScreen } from './screens/Signature/SignatureScreen';
import { TemplatePreviewScreen } from './screens/TemplatePreview/TemplatePreviewScreen';
import { TimesheetDetailScreen } from './screens/TimesheetDetail/TimesheetDetailScreen';
import { TimesheetListScreen } from './screens/TimesheetList/TimesheetListScreen';
import { TimesheetWizardScreen } from './screens/TimesheetWizard/TimesheetWizardScreen';
import { UnsignedTimesheetsScreen } from './screens/UnsignedTimesheets/UnsignedTimesheetsScreen';
import { createThemedStyles } from './theme';

const Stack = createStackNavigator();

// A stroke or drag that starts at the left edge would navigate back.
const DRAWING_SCREEN_OPTIONS = { gestureEnabled: false };

export function Navigator() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer>
      <Stack.Navigator
        screenOptions={{
          title: 'Stundensiegel',
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
          // By default the back swipe goes away together with the animation.
          gestureEnabled: Platform.OS === 'ios',
        }}
      >
        <Stack.Screen name="TimesheetList" component={TimesheetListScreen} />
        <Stack.Screen
          name="TimesheetWizard"
          component={TimesheetWizardScreen}
        />
        <Stack.Screen
          name="TimesheetDetail"
          component={TimesheetDetailScreen}
        />
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={DRAWING_SCREEN_OPTIONS}
        />
        <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="ClientList" component={ClientListScreen} />
        <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
        <Stack.Screen
          name="TemplatePreview"
          component={TemplatePreviewScreen}
        />
        <Stack.Screen name="FormPagePicker" component={FormPagePickerScreen} />
        <Stack.Screen
          name="FieldEditor"
          component={FieldEditorScreen}
          options={DRAWING_SCREEN_OPTIONS}
        />
        <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
        <Stack.Screen
          name="MonthlyReportPreview"
          component={MonthlyReportPreviewScreen}
        />
        <Stack.Screen
          name="UnsignedTimesheets"
          component={UnsignedTimesheetsScreen}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flex: 1, backgroundColor: colors.background },
}));
