import { palette } from '@/constants/tokens';

/** A4 and its margin, in points. */
export const PAGE = { width: 595, height: 842, margin: 42 } as const;

// Rules and weight carry the structure, as printers drop backgrounds and often colour.
export const STYLES = `
@page { size: A4; margin: ${PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  color: ${palette.ink};
  font: 9.5pt/1.35 -apple-system, Roboto, 'Segoe UI', 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
header { padding-bottom: 12pt; border-bottom: 2pt solid ${palette.green}; text-align: center; }
header p, .note, .none, thead th { color: ${palette.muted}; }
h1 { display: flex; align-items: center; margin: 6pt 0; font-size: 15pt; line-height: 1.2; }
h1 bdi { flex: 1; min-width: 0; text-align: right; }
h1 bdi:last-child { text-align: left; }
h1 b { padding: 0 16pt; font-size: 28pt; white-space: nowrap; }
section { margin-top: 16pt; }
section.short, tr { break-inside: avoid; page-break-inside: avoid; }
h2, thead, tbody tr:nth-child(-n + 2):not(:last-child) { break-after: avoid; page-break-after: avoid; }
h2 { margin-bottom: 2pt; font-size: 11.5pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2.5pt 8pt 2.5pt 0; text-align: left; vertical-align: top; }
th { border-bottom: 0.75pt solid ${palette.ink}; font-size: 8pt; font-weight: 600; }
td { border-bottom: 0.5pt solid ${palette.outline}; }
thead td { padding: 0; border: 0; }
col.time { width: 15%; }
col.code { width: 7.5%; }
col.who { width: 33%; }
col.value { width: 17%; }
td.code, td.value { font-weight: 600; }
.value { padding-right: 0; text-align: right; }
.notes { white-space: pre-wrap; }
`;
