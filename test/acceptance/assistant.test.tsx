import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  buildBaby,
  buildChatMessage,
  buildDiaperEntry,
  buildFeedEntry,
  buildSleepEntry,
  buildSolidsEntry,
  buildTemperatureEntry,
  CONSENT_SETTINGS,
} from '../factories';
import {createPremiumServices} from '../fakes/createPremiumServices';
import {pressControl, renderApp, type RenderOptions, restartApp} from '../renderApp';

const entries = [
  buildSleepEntry({startAt: '2027-01-14T08:00', endAt: '2027-01-14T09:30', note: 'At Grandma'}),
  buildFeedEntry({note: 'Mila was fussy'}),
  buildFeedEntry(),
  buildDiaperEntry(),
  buildSolidsEntry(),
  buildTemperatureEntry({celsius: 36.8}),
];

async function navigateToAssistant() {
  await pressControl('More', 'tab');
  await pressControl(/^Assistant/);
}

async function openAssistant(options: RenderOptions = {state: {settings: CONSENT_SETTINGS}}) {
  const {services} = await renderApp({services: createPremiumServices(), entries, ...options});
  await navigateToAssistant();
  return services;
}

async function typeQuestion(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Your question'), text);
}

async function askQuestion(text = 'Why so fussy?') {
  await typeQuestion(text);
  await pressControl('Send');
}

describe('disclosure', () => {
  test('shows the values of the request before the first question', async () => {
    await openAssistant({});

    expect(screen.getByText("Baby's age").parent).toHaveTextContent(/10 weeks$/);
    expect(screen.getByLabelText(/ending today: (Not logged, ){6}1\.5$/)).toBeVisible();
    expect(screen.getByText('Feeds, last 7 days').parent).toHaveTextContent(/days2$/);
    expect(screen.getByText('Diapers, last 7 days').parent).toHaveTextContent(/days1$/);
    expect(screen.getByText('36.8 °C')).toBeVisible();
  });

  test('gives the age of a one-week-old in the singular', async () => {
    await openAssistant({state: {babies: [buildBaby({birthDate: '2027-01-05'})]}});

    expect(screen.getByText('1 week')).toBeVisible();
  });

  test('leads to the chat after agreement', async () => {
    await openAssistant({});

    await pressControl('Agree and continue');

    expect(screen.getByLabelText('Your question')).toBeVisible();
  });

  test('shows again after "Not now"', async () => {
    await openAssistant({});
    await pressControl('Not now');

    await navigateToAssistant();

    expect(screen.getByRole('button', {name: 'Agree and continue'})).toBeVisible();
  });
});

describe('a question', () => {
  test('is sent with numbers only: no name, note or entry', async () => {
    const {assistant} = await openAssistant();

    await askQuestion('Is Mila sleeping enough?');

    expect(assistant.requests).toStrictEqual([
      {
        question: 'Is my baby sleeping enough?',
        ageWeeks: 10,
        summary: {
          sleepHoursPerDay: [null, null, null, null, null, null, 1.5],
          feedCount: 2,
          diaperCount: 1,
          lastTempC: 36.8,
        },
      },
    ]);
  });

  test('is shown as it was sent', async () => {
    await openAssistant();

    await askQuestion('Is Mila sleeping enough?');

    expect(screen.getByText('Is my baby sleeping enough?')).toBeVisible();
  });

  test('can be a suggestion', async () => {
    await openAssistant();

    await pressControl('Are naps on track?');

    expect(screen.getByText('Try an earlier bedtime.')).toBeVisible();
  });

  test('shows progress until the reply arrives', async () => {
    const {assistant} = await openAssistant();
    assistant.delayMs = 5000;

    await askQuestion();

    expect(screen.getByText('Thinking…')).toBeVisible();
  });

  test('has its reply announced', async () => {
    await openAssistant();

    await askQuestion();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Try an earlier bedtime.',
    );
  });

  test('is blocked above 2,000 characters', async () => {
    await openAssistant();

    await typeQuestion('a'.repeat(2005));

    expect(screen.getByRole('alert')).toHaveTextContent('Shorten your question by 5 characters');
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  test('is not discarded without confirmation', async () => {
    await openAssistant();
    await typeQuestion('Why so');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('failure', () => {
  test('check 12: offline, the message is marked failed with a retry option', async () => {
    const {assistant} = await openAssistant();
    assistant.errorCode = 'offline';

    await askQuestion();

    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
    expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
  });

  test.each([
    ['unavailable', 'Assistant unavailable'],
    ['timeout', 'No answer in time'],
  ] as const)('the server error %s keeps the question', async (errorCode, expectedMessage) => {
    const {assistant} = await openAssistant();
    assistant.errorCode = errorCode;

    await askQuestion('Why so fussy?');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByText('Why so fussy?')).toBeOnTheScreen();
  });

  test('a retry gets the reply without duplicating the question', async () => {
    const {assistant} = await openAssistant();
    assistant.errorCode = 'offline';
    await askQuestion();
    assistant.errorCode = null;

    await pressControl('Retry');

    expect(screen.getByText('Try an earlier bedtime.')).toBeVisible();
    expect(screen.getAllByText('Why so fussy?')).toHaveLength(1);
  });

  test('a failed question is not queued', async () => {
    const services = await openAssistant();
    services.assistant.errorCode = 'offline';
    await askQuestion();
    services.assistant.errorCode = null;

    await restartApp(services);
    await navigateToAssistant();

    expect(services.assistant.requests).toHaveLength(1);
  });

  test('a question left sending by a killed app is failed', async () => {
    const services = await openAssistant();
    services.assistant.delayMs = 5000;
    await askQuestion();

    await restartApp(services);
    await navigateToAssistant();

    expect(screen.getByRole('alert')).toHaveTextContent('Not answered');
  });
});

describe('an emergency phrase', () => {
  test('shows the help card before sending', async () => {
    await openAssistant();

    await typeQuestion("She won't wake up");

    expect(screen.getByText("Don't wait for an answer")).toBeVisible();
  });

  test('keeps the help card after sending offline', async () => {
    const {assistant} = await openAssistant();
    assistant.errorCode = 'offline';

    await askQuestion('Mila is not breathing');

    expect(screen.getByText("Don't wait for an answer")).toBeVisible();
  });
});

describe('without Premium', () => {
  async function openLockedAssistant() {
    await renderApp({state: {chat: [buildChatMessage()], settings: CONSENT_SETTINGS}});
    await navigateToAssistant();
  }

  test('the history stays readable', async () => {
    await openLockedAssistant();

    expect(screen.getByText('Is she sleeping enough?')).toBeVisible();
  });

  test('there is no question field', async () => {
    await openLockedAssistant();

    expect(screen.getByText('Asking a question needs Premium')).toBeVisible();
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  test('the button opens the paywall', async () => {
    await openLockedAssistant();

    await pressControl('See Premium plans');

    expect(screen.getByRole('heading', {name: 'Hushlet Premium'})).toBeOnTheScreen();
  });
});
