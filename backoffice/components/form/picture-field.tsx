import { pictureSchema, type Picture } from '@periyol/shared/schemas/basics';
import { UPLOAD_LIMITS_MB } from '@periyol/shared/schemas/editing';
import { useMutation } from '@tanstack/react-query';
import { Palette } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useCollectionInAddress } from '@/lib/collections';
import { officeApi } from '@/lib/office-api';
import { useEntries } from '@/lib/queries';
import { Button } from '../kit/button';
import { EntryPicture } from '../kit/entry-picture';
import { FileButton } from '../kit/file-button';
import { Loaded } from '../kit/loaded';
import { Failure } from '../kit/notice';
import type { DrawFields, FieldProps } from './field-props';
import { LabelledGroup } from './labelled';

const { author, licence } = pictureSchema.def.options[1].shape;

function IllustrationChoices({ onChoose }: { onChoose: (picture: Picture) => void }): ReactNode {
  return (
    <Loaded query={useEntries(useCollectionInAddress() ?? 'places')}>
      {(entries) => (
        <div className="grid max-h-72 grid-cols-3 gap-2 overflow-y-auto p-1 sm:grid-cols-6">
          {entries.map(
            ({ id, title, picture }) =>
              picture?.kind === 'illustration' && (
                <button
                  key={id}
                  type="button"
                  title={title}
                  aria-label={`Illustration of ${title}`}
                  className="rounded-xl transition hover:opacity-80"
                  onClick={() => onChoose(picture)}
                >
                  <EntryPicture picture={picture} className="aspect-4/3 w-full" />
                </button>
              ),
          )}
        </div>
      )}
    </Loaded>
  );
}

export function PictureField({
  value,
  onChange,
  captions,
  drawFields,
}: FieldProps<Picture | null> & { drawFields: DrawFields }): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  const choose = (picture: Picture): void => {
    onChange(picture);
    setChoosing(false);
  };
  const upload = useMutation({
    mutationFn: officeApi.storePhoto,
    onSuccess: (hashes) => choose({ kind: 'photo', ...hashes, author: '', licence: '' }),
  });

  return (
    <LabelledGroup {...captions} error={captions.error && 'Upload a photo or choose an illustration.'}>
      <div className="space-y-4">
        <div className="flex flex-wrap items-center gap-5">
          {value && <EntryPicture picture={value} className="aspect-16/10 w-56" />}
          <div className="grow basis-60 space-y-3">
            <p className="text-quiet">
              A JPEG, PNG or WebP of up to {UPLOAD_LIMITS_MB.photo} MB that we may publish. It is made
              smaller, and the camera’s data and position are removed.
            </p>
            <div className="flex flex-wrap gap-2">
              <FileButton
                label="Upload a photo"
                accept="image/jpeg,image/png,image/webp"
                busy={upload.isPending}
                onChoose={upload.mutate}
              />
              <Button
                look="quiet"
                icon={Palette}
                aria-expanded={isChoosing}
                onClick={() => setChoosing(!isChoosing)}
              >
                Use an illustration
              </Button>
            </div>
          </div>
        </div>
        <Failure error={upload.error} />
        {isChoosing && <IllustrationChoices onChoose={choose} />}
        {value?.kind === 'photo' && drawFields({ author, licence })}
      </div>
    </LabelledGroup>
  );
}
