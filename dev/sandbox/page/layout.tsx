import { Children, type ReactElement, type ReactNode } from 'react';

export interface Badge {
  label: string;
  tone?: 'success' | 'danger' | 'warning';
}

interface RowProps {
  title: string;
  detail: string;
  badge?: Badge;
  children?: ReactNode;
}

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="panel" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function List({
  emptyText,
  children,
}: {
  emptyText: string;
  children: ReactNode;
}): ReactElement {
  if (Children.count(children) === 0) return <p className="muted">{emptyText}</p>;
  return (
    <ul className="list" tabIndex={0}>
      {children}
    </ul>
  );
}

export function Row({ title, detail, badge, children }: RowProps): ReactElement {
  return (
    <li className="row">
      <div className="row-text">
        <strong>{title}</strong>
        <p className="muted">{detail}</p>
      </div>
      {badge && <span className={`badge ${badge.tone ?? ''}`}>{badge.label}</span>}
      {children}
    </li>
  );
}
