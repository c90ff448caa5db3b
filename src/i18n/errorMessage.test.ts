import {getErrorMessage} from './errorMessage';

const UNEXPECTED = 'Something went wrong on our side. Try again in a moment.';

function buildHttpError(status: number, code: string, message: string) {
  return {kind: 'http', status, code, message};
}

test('translates a known code', () => {
  expect(
    getErrorMessage(buildHttpError(409, 'venue_offline', 'venue offline')),
  ).toBe('This venue is offline.');
});

test("falls back to the server's message for an unknown code", () => {
  expect(
    getErrorMessage(buildHttpError(409, 'venue_full', 'The venue is full.')),
  ).toBe('The venue is full.');
});

test("hides the server's message of a 500", () => {
  expect(getErrorMessage(buildHttpError(500, 'internal', 'KeyError'))).toBe(
    UNEXPECTED,
  );
});

test('explains a timeout', () => {
  expect(
    getErrorMessage({
      kind: 'timeout',
      status: null,
      code: 'timeout',
      message: '',
    }),
  ).toBe('That took too long. Try again.');
});

test('hides the message of a thrown Error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(UNEXPECTED);
});
