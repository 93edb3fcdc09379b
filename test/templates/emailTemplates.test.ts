import {LANGUAGES} from '../../domain/core/languages';
import {DEFAULT_EMAILS} from '../../domain/templates/defaultEmails';
import {EMAIL_ENTITIES, fillEmailTemplate} from '../../domain/templates/emailTemplates';
import {expectAppError} from '../support/expectRefusal';

const fillBody = (body: string, values = {}) =>
  fillEmailTemplate('quote', {subject: '', body}, values).body;

test('a value is inserted as it is written', () => {
  expect(fillBody('To {{ partyName }}', {partyName: 'A & B <{{total}}>'})).toBe(
    'To A & B <{{total}}>',
  );
});

test('a missing value leaves no trace', () => {
  expect(fillBody('Total: {{total}}')).toBe('Total: ');
});

test('a line break in a value cannot leave the subject', () => {
  const {subject} = fillEmailTemplate(
    'quote',
    {subject: '{{partyName}}', body: ''},
    {partyName: 'A\r\nBcc: x'},
  );
  expect(subject).toBe('A Bcc: x');
});

test.each(['{{margin}}', '{{shipDate}}', '{{constructor}}', '{{>total}}', '{{#total}}x{{/total}}'])(
  '%s is unknown in a quote',
  body => {
    expectAppError(() => fillBody(body), 'templates.unknownPlaceholder');
  },
);

test('an unclosed placeholder is refused', () => {
  expectAppError(() => fillBody('Dear {{recipientName}'), 'templates.brokenPlaceholder');
});

test.each(EMAIL_ENTITIES.flatMap(entity => LANGUAGES.map(language => [entity, language] as const)))(
  'the built-in %s email in %s names its document',
  (entity, language) => {
    const {subject} = fillEmailTemplate(entity, DEFAULT_EMAILS[entity][language], {
      number: 'N-1',
      orderNumber: 'N-1',
    });
    expect(subject).toContain('N-1');
  },
);
