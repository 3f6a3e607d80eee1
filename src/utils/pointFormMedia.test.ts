import {moveInput} from './pointForm';

const attachment = {id: 'new', path: 'documents/new.jpg'};

test("attachments join the target's media, and saved media stays behind", () => {
  expect(moveInput(['saved', attachment], ['theirs'])).toEqual([
    'theirs',
    attachment,
  ]);
});

test("an emptied media input does not empty the target's", () => {
  expect(moveInput('', ['theirs'])).toEqual(['theirs']);
});
