import { writingDirection, type Language } from '@periyol/shared/rules/languages';
import { OTHER_LANGUAGES, sameTranslation } from '@periyol/shared/rules/editing/outdatedTranslations';
import type { Text } from '@periyol/shared/schemas/basics';
import { Check } from 'lucide-react';
import { use, useId, type ReactNode } from 'react';
import { languageInEnglish } from '@/lib/wording';
import { useSecondLanguage } from '@/stores/second-language';
import { Button } from '../kit/button';
import { EntryFormContext, errorAt, useErrorAt, type FieldProps } from './field-props';
import { LabelledGroup, Remark } from './labelled';

function LanguageBox({
  language,
  path,
  value,
  onChange,
  captions,
}: FieldProps<Text> & { language: Language }): ReactNode {
  const remarkId = useId();
  const error = useErrorAt([...path, language]);
  const write = (words: string): void => {
    const text = { ...value, [language]: words };
    if (!words && language !== 'en') delete text[language];
    onChange(text);
  };
  return (
    <div className="relative flex flex-col">
      <span
        aria-hidden
        className="pointer-events-none absolute start-[15px] top-2 text-xs font-semibold text-quiet"
      >
        {languageInEnglish(language)}
      </span>
      <textarea
        aria-label={`${captions.label} in ${languageInEnglish(language)}`}
        aria-invalid={Boolean(error)}
        aria-describedby={error && remarkId}
        lang={language}
        dir={writingDirection(language)}
        placeholder={language === 'en' ? undefined : 'Not translated yet'}
        value={value[language] ?? ''}
        onChange={({ target }) => write(target.value)}
        className="control field-sizing-content supports-[field-sizing:content]:resize-none grow pt-6.5 leading-snug placeholder:text-quiet placeholder:italic"
      />
      <Remark id={remarkId} error={error} />
    </div>
  );
}

export function TranslatedField(field: FieldProps<Text>): ReactNode {
  const { language } = useSecondLanguage();
  const { errors, outdated, markStillRight } = use(EntryFormContext);
  const beside = OTHER_LANGUAGES.filter(
    (other) => other === language || errorAt(errors, [...field.path, other]),
  );
  const translation = field.value[language]?.trim() ?? '';
  const mark = outdated.find((candidate) => sameTranslation(candidate, { language, translation }));

  return (
    <LabelledGroup {...field.captions}>
      <div className="grid grid-cols-1 gap-x-4 gap-y-2 @lg:grid-cols-2">
        {(['en', ...beside] as const).map((shown) => (
          <LanguageBox key={shown} {...field} language={shown} />
        ))}
      </div>
      {mark && (
        <div className="mt-2 flex flex-wrap items-center gap-3 rounded-xl bg-warn-tint px-3 py-2 text-[13px] text-warn">
          <p className="grow basis-64">
            <strong>The {languageInEnglish(language)} was written for earlier English:</strong>{' '}
            {mark.writtenFor}
          </p>
          <Button icon={Check} onClick={() => markStillRight(mark)}>
            Still right
          </Button>
        </div>
      )}
    </LabelledGroup>
  );
}
