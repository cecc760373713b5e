import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  Linking,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PracticeLogForm } from '@/components/growth/PracticeLogForm';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { EditProfileSheet } from '@/components/profile/EditProfileSheet';
import { RenameTeamForm } from '@/components/teams/RenameTeamForm';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen } from '@/tests/support/renderScreen';
import { Sheet } from './Sheet';

const QUESTION = 'Discard changes?';
const NOTE_LABEL = 'Anything to add? (optional)';
const onClose = jest.fn();

function buildSheet(form) {
  return (
    <Sheet isOpen title="Edit" onClose={onClose}>
      {form}
    </Sheet>
  );
}

const renameSheet = buildSheet(<RenameTeamForm onSaved={onClose} />);
const reportSheet = <ReportSheet content={{ type: 'post', id: 'post-1' }} onClose={onClose} />;

function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function renderEditedSheet() {
  await renderScreen(renameSheet, { as: 'coach', operations: { renameTeam: async () => ({}) } });
  await typeText('Team name', 'Eastfield');
}

function dragDown() {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  act(() => gesture.handlers.onEnd({ translationY: 200 }));
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['edit profile', <EditProfileSheet key="profile" isOpen onClose={onClose} />, 'Position'],
  ['rename team', renameSheet, 'Team name'],
  ['report', reportSheet, NOTE_LABEL],
  ['log practice', buildSheet(<PracticeLogForm onSaved={onClose} />), 'Note (optional)'],
])('the %s sheet', (_name, sheet, fieldLabel) => {
  it('closes at once when nothing changed', async () => {
    await renderScreen(sheet);

    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks before closing with typed text', async () => {
    await renderScreen(sheet);
    await typeText(fieldLabel, 'Typed text');

    await pressButton('Close');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('a sheet with unsaved changes', () => {
  it.each([
    ['a backdrop press', () => fireEvent.press(screen.getByTestId('sheet-backdrop'))],
    ['a drag', dragDown],
  ])('asks on %s', async (_name, dismissSheet) => {
    await renderEditedSheet();

    dismissSheet();

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it("asks on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderEditedSheet();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('keeps the text on Keep editing', async () => {
    await renderEditedSheet();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Eastfield');
  });

  it('closes on Discard', async () => {
    await renderEditedSheet();
    await pressButton('Close');

    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes at once after the change is reverted', async () => {
    await renderEditedSheet();
    await typeText('Team name', 'Northside Basketball');

    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a question after a save', async () => {
    await renderEditedSheet();

    await pressButton('Save');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});

it('closes when a link opens the app', async () => {
  await renderScreen(renameSheet);
  const [, handleLink] = Linking.addEventListener.mock.lastCall;

  act(() => handleLink({ url: 'clubform://posts/post-1' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('scrolls the focused field and its label into view when the keyboard opens', async () => {
  const field = { measureLayout: (_content, onMeasured) => onMeasured(0, 400) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  await renderScreen(reportSheet);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 360 });
});

it('closes a sent report without a question', async () => {
  const operations = { reportContent: async () => ({ isEscalated: false }) };
  await renderScreen(reportSheet, { operations });
  fireEvent.press(screen.getAllByRole('radio')[0]);
  await typeText(NOTE_LABEL, 'It happened twice.');
  await pressButton('Send report');
  await screen.findByRole('button', { name: 'Done' });

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});
