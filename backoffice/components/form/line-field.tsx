import { pointsOf } from '@periyol/shared/rules/map/trailLine';
import { trailLineSchema, type TrailLine } from '@periyol/shared/schemas/trail';
import { useMutation } from '@tanstack/react-query';
import { Minus } from 'lucide-react';
import type { ReactNode } from 'react';
import { officeApi } from '@/lib/office-api';
import { describeLine } from '@/lib/wording';
import { Button } from '../kit/button';
import { FileButton } from '../kit/file-button';
import { Failure, Notice } from '../kit/notice';
import type { DrawFields, FieldProps } from './field-props';
import { LabelledGroup } from './labelled';
import { TileMap } from './tile-map';

const { accuracy, credit } = trailLineSchema.shape;

export function LineField({
  value,
  onChange,
  captions,
  drawFields,
}: FieldProps<TrailLine | null> & { drawFields: DrawFields }): ReactNode {
  const upload = useMutation({
    mutationFn: officeApi.readLine,
    onSuccess: (line) => onChange({ segments: line.segments, accuracy: line.accuracy, credit: '' }),
  });

  return (
    <LabelledGroup {...captions}>
      <div className="space-y-3">
        {value && (
          <TileMap key={upload.submittedAt} label="Map of the line" focus={pointsOf(value.segments)}>
            {(place) =>
              value.segments.map((segment, index) => (
                <polyline
                  key={index}
                  points={pointsOf([segment])
                    .map(place)
                    .map(({ x, y }) => `${x},${y}`)
                    .join(' ')}
                  strokeWidth={4}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                  className="fill-none stroke-route"
                />
              ))
            }
          </TileMap>
        )}
        <div className="flex flex-wrap items-center gap-2">
          <p role="status" className="grow font-semibold">
            {value ? describeLine(value.segments) : 'No line is known, so none is drawn.'}
          </p>
          {value && (
            <Button look="quiet" icon={Minus} onClick={() => onChange(null)}>
              Remove line
            </Button>
          )}
          <FileButton
            label="Import GPX or GeoJSON"
            accept=".gpx,.geojson,.json"
            busy={upload.isPending}
            onChoose={upload.mutate}
          />
        </div>
        <Failure error={upload.error} />
        {value &&
          upload.data?.remarks.map((remark) => (
            <Notice key={remark} tone="warn">
              {remark}
            </Notice>
          ))}
        {value && drawFields({ accuracy, credit })}
      </div>
    </LabelledGroup>
  );
}
