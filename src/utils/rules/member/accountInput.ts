import { toASCII } from 'punycode/';
import * as z from 'zod';
import { idField, oneOf, saying, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanLine, visibleLength } from '#src/utils/rules/core/text';
import { LANGUAGES } from '#src/utils/text/translator';

/** A domain such as kfz-müller.example has one form in DNS and mail, which is the one that names a member. */
function withAsciiDomain(address: string): string {
  return address
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^@]*$/, toASCII);
}

const BAD_EMAIL = saying('invalid.email');
export const emailField = z
  .string(BAD_EMAIL)
  // Copying an address often takes an invisible mark along.
  .overwrite(typed => typed.replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '').trim())
  .max(254, { error: BAD_EMAIL, abort: true })
  .overwrite(withAsciiDomain)
  .max(254, BAD_EMAIL)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: BAD_EMAIL }).regex(/@.+\./, BAD_EMAIL));

const BAD_CODE = saying('invalid.code');
const code = z
  .string(BAD_CODE)
  .overwrite(typed => typed.normalize('NFKC').replace(/[\s\p{Cf}.-]/gu, ''))
  .regex(/^\d{6}$/, BAD_CODE);

const BAD_COUNTRY = saying('invalid.country');
export const countryField = z
  .string(BAD_COUNTRY)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, BAD_COUNTRY);

/** Of the terms that the form linked to. */
const termsVersion = z.string(saying('invalid.termsVersion')).nullish();

export const EXPORT_FILE_STEM = 'game-classifieds-data';

export const ADDRESS_PATHS = { signIn: '/me/email', contact: '/me/contact-email' } as const;
export type AddressPurpose = keyof typeof ADDRESS_PATHS;
export const addressConfirmation = z.object({ code });

export const codeRequest = z.object({ email: emailField });
export const codeVerification = z.object({ email: emailField, code, termsVersion });
export const linkVerification = z.object({ email: emailField, link: z.string(saying('invalid.link')), termsVersion });

export const profileInput = z
  .object({
    displayName: textField(LIMITS.maxNameLength, cleanLine).refine(
      name => visibleLength(name) >= LIMITS.minNameLength,
      saying('invalid.tooShort', { min: LIMITS.minNameLength }),
    ),
    contactEmail: emailField,
    emailAlerts: z.boolean(saying('invalid.boolean')),
    pushDeals: z.boolean(saying('invalid.boolean')),
    pushWishes: z.boolean(saying('invalid.boolean')),
    language: oneOf(LANGUAGES),
    placeId: idField('invalid.home'),
    country: countryField.nullable(),
    postcode: textField(20, cleanLine).nullable(),
    town: textField(LIMITS.queryLength, cleanLine).nullable(),
  })
  .partial();
export type ProfileInput = z.output<typeof profileInput>;
