import { formatMoney } from '@periyol/shared/rules/money';
import type { OfferPreview } from '@periyol/shared/schemas/editing';
import { useMutation } from '@tanstack/react-query';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { listHref } from '@/lib/collections';
import { optionLabel } from '@/lib/field-wording';
import { officeApi } from '@/lib/office-api';
import { counted } from '@/lib/wording';
import { Button } from '../kit/button';
import { Failure, Notice } from '../kit/notice';
import { Card } from '../kit/page-parts';
import { Pill } from '../kit/pill';

type Columns<Row> = Record<string, (row: Row) => ReactNode>;

const EFFECTS = {
  new: <Pill tone="good" label="New" />,
  changed: <Pill tone="info" label="Updated" />,
  same: <Pill tone="plain" label="No change" />,
};

const OFFER_COLUMNS: Columns<OfferPreview['rows'][number]> = {
  Row: ({ row }) => row,
  Offer: ({ offer }) => (
    <>
      <strong className="block">{offer.title.en}</strong>
      <span className="text-[13px] text-quiet">
        {offer.operator} · {new URL(offer.bookingUrl).host}
      </span>
    </>
  ),
  Kind: ({ offer }) => `${optionLabel(offer.category)}, ${offer.tier}`,
  Price: ({ offer }) => `${formatMoney(offer.priceTry, 'TRY', 'en')} per ${offer.per}`,
  Duration: ({ offer }) => `${offer.durationMinutes} min`,
  Dated: ({ offer }) => offer.updatedAt,
  Result: ({ effect }) => EFFECTS[effect],
};

const ERROR_COLUMNS: Columns<OfferPreview['errors'][number]> = {
  Row: ({ row }) => row,
  Column: ({ column }) => column,
  'What is wrong': ({ message }) => message,
};

function Table<Row>({
  label,
  columns,
  rows,
}: {
  label: string;
  columns: Columns<Row>;
  rows: Row[];
}): ReactNode {
  return (
    <div role="group" aria-label={label} tabIndex={0} className="overflow-x-auto">
      <table className="w-full min-w-xl">
        <thead className="text-[13px] text-quiet">
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading} className="pe-4 pb-2 text-start font-semibold">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={index} className="border-t border-hairline">
              {Object.entries(columns).map(([heading, cellOf]) => (
                <td key={heading} className="py-2.5 pe-4">
                  {cellOf(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function SheetPreview({ file, preview }: { file: File; preview: OfferPreview }): ReactNode {
  const { rows, errors, remarks, fingerprint } = preview;
  const apply = useMutation({ mutationFn: () => officeApi.importOffers(file, fingerprint) });
  const changing = rows.filter(({ effect }) => effect !== 'same').length;

  if (errors.length > 0) {
    return (
      <Card title={file.name}>
        <Notice tone="bad">
          Nothing is imported until every row is right. Correct {counted(errors.length, 'fault')} in the
          spreadsheet, then choose it again.
        </Notice>
        <Table label="Faults" columns={ERROR_COLUMNS} rows={errors} />
      </Card>
    );
  }
  return (
    <Card title={file.name} caption={`${counted(rows.length, 'offer')}, ${changing} new or updated.`}>
      {remarks.map((remark) => (
        <Notice key={remark} tone="warn">
          {remark}
        </Notice>
      ))}
      <Table label="Offers" columns={OFFER_COLUMNS} rows={rows} />
      <Failure error={apply.error} />
      {apply.isSuccess ? (
        <Notice tone="good">
          {counted(changing, 'offer is', 'offers are')} now live.{' '}
          <Link href={listHref('offers')} className="font-bold underline">
            See all offers
          </Link>
        </Notice>
      ) : (
        <Button
          look="primary"
          busy={apply.isPending}
          disabled={changing === 0}
          onClick={() => apply.mutate()}
        >
          Import {counted(changing, 'offer')}
        </Button>
      )}
    </Card>
  );
}
