import { isLanguage, type Language } from '@periyol/shared/rules/languages';
import { OTHER_LANGUAGES, textsOf } from '@periyol/shared/rules/editing/outdatedTranslations';
import type { Draft } from '@periyol/shared/schemas/editing';
import type { ReactNode } from 'react';
import { languageInEnglish } from '@/lib/wording';
import { useSecondLanguage } from '@/stores/second-language';
import { Labelled } from '../form/labelled';

export function LanguageChoice({ entry, outdated }: Pick<Draft, 'entry' | 'outdated'>): ReactNode {
  const chosen = useSecondLanguage().language;
  const texts = textsOf(entry);
  const describe = (language: Language): string => {
    const missing = texts.filter((text) => !text[language]).length;
    const stale = outdated.filter((mark) => mark.language === language).length;
    return [languageInEnglish(language), missing && `${missing} missing`, stale && `${stale} outdated`]
      .filter(Boolean)
      .join(' · ');
  };

  return (
    <Labelled label="Language beside the English">
      {(control) => (
        <select
          {...control}
          value={chosen}
          onChange={({ target: { value } }) =>
            isLanguage(value) && void useSecondLanguage.setState({ language: value })
          }
        >
          {OTHER_LANGUAGES.map((language) => (
            <option key={language} value={language}>
              {describe(language)}
            </option>
          ))}
        </select>
      )}
    </Labelled>
  );
}
