import {render, screen, userEvent} from '@testing-library/react-native';
import '../../../../i18n';
import Text from '../../../UI/Text';
import ErrorBoundary from './ErrorBoundary';

const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  getContent.mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

test('shows a failure screen when rendering throws', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('renders its children again on retry', async () => {
  getContent.mockReturnValue('Diary');

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Diary')).toBeOnTheScreen();
});
