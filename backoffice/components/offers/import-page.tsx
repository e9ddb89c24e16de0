'use client';

import { useMutation } from '@tanstack/react-query';
import { Download, FileSpreadsheet } from 'lucide-react';
import type { ReactNode } from 'react';
import { officeApi } from '@/lib/office-api';
import { buttonClass } from '../kit/button';
import { FileButton } from '../kit/file-button';
import { Failure } from '../kit/notice';
import { Empty, PageHeading } from '../kit/page-parts';
import { SheetPreview } from './sheet-preview';

export function ImportPage(): ReactNode {
  const preview = useMutation({ mutationFn: officeApi.previewOffers });
  return (
    <>
      <PageHeading title="Import offers" caption="From a partner's spreadsheet, saved as CSV.">
        <a href="/admin/offers-template.csv" download className={buttonClass('quiet')}>
          <Download size={18} /> Template
        </a>
        <FileButton
          label="Choose a CSV file"
          accept=".csv,.tsv,.txt"
          look={preview.data ? 'outline' : 'primary'}
          busy={preview.isPending}
          onChoose={preview.mutate}
        />
      </PageHeading>
      <Failure error={preview.error} />
      {preview.isSuccess ? (
        <SheetPreview file={preview.variables} preview={preview.data} />
      ) : (
        <div className="panel">
          <Empty
            icon={FileSpreadsheet}
            title="You see every row before anything changes"
            caption="Prices are in lira. A row with the id of an existing offer updates it, and offers that are not in the file stay."
          />
        </div>
      )}
    </>
  );
}
