import type {ReactNode} from 'react';

const ICON_PATHS = {
  search: 'M17 10.5a6.5 6.5 0 1 1-13 0 6.5 6.5 0 0 1 13 0ZM15.5 15.5 20 20',
  list: 'M9 4H5v17h14V4h-4M9 2.5h6V6H9ZM9 11h6M9 16h6',
  check: 'm5 12.5 4.5 4.5L19 7.5',
  nut: 'M7 3.3h10l5 8.7-5 8.7H7L2 12ZM16 12a4 4 0 1 1-8 0 4 4 0 0 1 8 0Z',
};

export type IconName = keyof typeof ICON_PATHS;

export const FAVICON_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="#1f3a89" fill-rule="evenodd" d="${ICON_PATHS.nut}"/></svg>`,
)}`;

export function Icon({name}: {name: IconName}): ReactNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
