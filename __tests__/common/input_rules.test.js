import {
  classroomNameSchema,
  displayNameSchema,
  emailSchema,
  inviteCodeSchema,
  newPasswordSchema,
  postTextSchema,
} from '@scrawlback/common/input_rules.js';

const SCHEMAS = {
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  classroomName: classroomNameSchema,
  inviteCode: inviteCodeSchema,
  postText: postTextSchema,
};

describe('input rules', () => {
  it.each([
    ['email', ' Ann@Example.com ', 'ann@example.com'],
    ['email', 'ａｎｎ＠example.com', 'ann@example.com'],
    ['email', '\u202Aann@example.com\u202C', 'ann@example.com'],
    ['email', "o'user+notes@bücher.example", "o'user+notes@bücher.example"],
    ['email', '\u061Cann@exam\u00ADple.com', 'ann@example.com'],
    ['email', 'ann@example。co.jp', 'ann@example.co.jp'],
    ['password', ' Spaces Kept ', ' Spaces Kept '],
    ['displayName', '  Test \n User ', 'Test User'],
    ['displayName', '😀'.repeat(40), '😀'.repeat(40)],
    ['displayName', 'e\u0301'.repeat(40), '\u00E9'.repeat(40)],
    ['inviteCode', 'ＡＢＣー２３４', 'ABC234'],
    ['inviteCode', 'abc−234', 'ABC234'],
    ['inviteCode', ' abc-def ', 'ABCDEF'],
    ['inviteCode', 'abc – def', 'ABCDEF'],
    ['inviteCode', 'ＡＢＣ２３４', 'ABC234'],
    ['inviteCode', '\u200EABC234\u200F', 'ABC234'],
    ['postText', ' a\n\tb ', 'a\n\tb'],
  ])('normalizes the %s %j to %j', (name, input, expected) => {
    expect(SCHEMAS[name].parse(input)).toBe(expected);
  });

  it.each([
    ['email', undefined, 'email_invalid'],
    ['email', 'ann@example', 'email_invalid'],
    ['email', 'ann@example..com', 'email_invalid'],
    ['email', 'ann@example,com', 'email_invalid'],
    ['email', 'ann\0@example.com', 'email_invalid'],
    ['password', '1234567', 'password_too_short'],
    ['password', 'x'.repeat(129), 'password_too_long'],
    ['displayName', '\u200B', 'name_required'],
    ['displayName', '\u3164', 'name_required'],
    ['displayName', 'a\0b', 'invalid_character'],
    ['classroomName', 'x'.repeat(61), 'classroom_name_too_long'],
    ['inviteCode', 'ABCDE', 'invite_code_not_found'],
    ['inviteCode', 'ABCDEO', 'invite_code_not_found'],
  ])('rejects the %s %j with %s', (name, input, code) => {
    expect(SCHEMAS[name].safeParse(input).error.issues[0].message).toBe(code);
  });
});
