import { press, text } from '../../support/phoneApp';
import { render } from '@testing-library/react-native';
import { Startup } from '../../../src/components/Startup';
import { restart } from '../../../src/services/instance';
import { disk } from '../../support/realSqlite';

jest.mock('../../../src/services/instance', () => ({
  claimStorage: async () => true,
  handOverOnClose: () => null,
  restart: jest.fn(),
}));

test('a database that cannot be opened is explained, with a way to try again', async () => {
  disk.failing = /./;
  await render(<Startup>{null}</Startup>);
  await text(/couldn’t be opened. Nothing has been deleted/);
  await press('Try again');
  expect(restart).toHaveBeenCalled();
});

test('a screen that throws gives way to a message', async () => {
  disk.failing = null;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => {
    throw new Error('broken');
  };
  await render(
    <Startup>
      <Broken />
    </Startup>,
  );
  expect(await text(/Something went wrong/)).toBeOnTheScreen();
});
