// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/uk.js';
import { i18n } from '@lingui/core';
import { messages } from './generated/messages';

i18n.loadAndActivate({ locale: 'uk', messages });

export { i18n };
