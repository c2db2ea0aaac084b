import { toASCII } from 'punycode/';
import * as z from 'zod';
import { idField, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanLine, visibleLength } from '#src/utils/rules/core/text';

/** A domain such as kfz-müller.example has one form in DNS and mail, which is the one that names a member. */
function withAsciiDomain(address: string): string {
  return address
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^@]*$/, toASCII);
}

const BAD_EMAIL = 'Enter an e-mail address, such as name@example.com';
export const emailField = z
  .string(BAD_EMAIL)
  .trim()
  .max(254, { error: BAD_EMAIL, abort: true })
  .overwrite(withAsciiDomain)
  .max(254, BAD_EMAIL)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: BAD_EMAIL }).regex(/@.+\./, BAD_EMAIL));

const BAD_CODE = 'Enter the six digits from the e-mail';
const code = z
  .string(BAD_CODE)
  .overwrite(typed => typed.normalize('NFKC').replace(/[\s\p{Cf}.-]/gu, ''))
  .regex(/^\d{6}$/, BAD_CODE);

const BAD_COUNTRY = 'Use a two-letter country code, such as DE';
export const countryField = z
  .string(BAD_COUNTRY)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, BAD_COUNTRY);

/** Of the terms that the form linked to. */
const termsVersion = z.string('Give the version of the terms as text').nullish();

export const EXPORT_FILE_NAME = 'game-classifieds-data.json';

export const codeRequest = z.object({ email: emailField });
export const codeVerification = z.object({ email: emailField, code, termsVersion });
export const linkVerification = z.object({ email: emailField, link: z.string('Give the link’s secret'), termsVersion });

export const profileInput = z
  .object({
    displayName: textField(LIMITS.maxNameLength, cleanLine).refine(
      name => visibleLength(name) >= LIMITS.minNameLength,
      `Use ${LIMITS.minNameLength} characters at least`,
    ),
    contactEmail: emailField,
    emailAlerts: z.boolean('Use true or false'),
    placeId: idField('Choose your postcode or town'),
    country: countryField.nullable(),
    postcode: textField(20, cleanLine).nullable(),
    town: textField(LIMITS.queryLength, cleanLine).nullable(),
  })
  .partial();
export type ProfileInput = z.output<typeof profileInput>;
