import { convertToGatewayError } from '../../../functions/common/gatewayEndpoints.js';

test('asks the gateway to split a request whose commit Firestore refuses as too big', () => {
  const error = Object.assign(
    new Error('3 INVALID_ARGUMENT: Transaction too big. Decrease transaction size.'),
    { code: 3 },
  );

  expect(convertToGatewayError(error)).toMatchObject({ httpStatus: 413, code: 'too_large' });
});
