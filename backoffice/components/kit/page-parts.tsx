import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface HeadingProps {
  title: string;
  caption?: ReactNode;
  children?: ReactNode;
}

export function PageHeading({ title, caption, children }: HeadingProps): ReactNode {
  return (
    <div className="flex flex-wrap items-end justify-between gap-4">
      <div className="min-w-0">
        <h1 className="text-[28px] leading-9 font-extrabold tracking-tight">{title}</h1>
        {caption && <p className="mt-1 text-[15px] text-quiet">{caption}</p>}
      </div>
      {children && <div className="flex flex-wrap gap-2">{children}</div>}
    </div>
  );
}

export function Card({ title, caption, id, children }: HeadingProps & { id?: string }): ReactNode {
  return (
    <section id={id} aria-label={title} className="panel space-y-4 p-5">
      <div>
        <h2 className="text-lg font-extrabold tracking-tight">{title}</h2>
        {caption && <p className="mt-0.5 text-quiet">{caption}</p>}
      </div>
      {children}
    </section>
  );
}

export function Empty({
  icon: Icon,
  title,
  caption,
  children,
}: HeadingProps & { icon: LucideIcon }): ReactNode {
  return (
    <div className="flex flex-col items-center gap-2 px-5 py-12 text-center">
      <span className="mb-1 grid size-14 place-items-center rounded-full bg-accent-tint text-accent-text">
        <Icon size={26} />
      </span>
      <p className="text-base font-bold">{title}</p>
      <p className="mb-2 max-w-sm text-quiet">{caption}</p>
      {children}
    </div>
  );
}
