import { createUuid } from '../../utils/uuid';

test('createUuid returns a version 4 UUID', () => {
  expect(createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

test('1000 UUIDs are distinct', () => {
  expect(new Set(Array.from({ length: 1000 }, createUuid)).size).toBe(1000);
});
