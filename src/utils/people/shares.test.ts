import {describeExistingAccess, toGroupGrantee, toUserGrantee} from './shares';

const CREW = {id: 'crew', name: 'Crew', members: [{id: 'robin'}]};
const ROBIN = toUserGrantee('robin');

function buildUserShare(role, pointId = null) {
  return {...ROBIN, role, pointId};
}

function buildGroupShare(role, pointId = null) {
  return {...toGroupGrantee(CREW.id), granteeGroup: CREW, role, pointId};
}

test.each([
  [[buildUserShare('viewer', 'gate')], 'Already viewer of this point'],
  [
    [buildGroupShare('viewer')],
    'Already viewer of all your points, through Crew',
  ],
  [
    [buildUserShare('viewer', 'gate'), buildGroupShare('editor', 'gate')],
    'Already editor of this point, through Crew',
  ],
  [[buildGroupShare('editor', 'well')], undefined],
])(
  "a friend's highest role on a point is described (%#)",
  (shares, expected) => {
    expect(describeExistingAccess(shares, [CREW], ROBIN, 'gate')).toBe(
      expected,
    );
  },
);

test("a group's own share does not name the group", () => {
  const shares = [buildGroupShare('viewer')];

  expect(
    describeExistingAccess(shares, [CREW], toGroupGrantee(CREW.id), null),
  ).toBe('Already viewer of all your points');
});
