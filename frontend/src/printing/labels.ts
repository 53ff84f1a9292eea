import { html, type Markup } from "./html";
import { printablePage } from "./page";

export interface Label {
  title: string;
  subtitle: string;
  barcode: string;
}

/** Bars for anything longer would be too thin to read, and Code 128 holds only ASCII. */
const fitsInBars = /^[ -~]{1,18}$/;

/** The blank that Code 128 needs at each end. */
const QUIET_MODULES = 10;

// US Letter sheets of ten 4 by 2 inch labels, such as Avery 5163.
const sheet = html`<style>
  @page {
    size: letter;
    margin: 0.5in 0.15in 0.4in;
  }
  main {
    display: grid;
    grid-template-columns: 4in 4in;
    grid-auto-rows: 2in;
    column-gap: 0.19in;
  }
  article {
    display: flex;
    flex-direction: column;
    gap: 0.1in;
    padding: 0.16in 0.25in;
    overflow: hidden;
    break-inside: avoid;
    line-height: 1.2;
  }
  .top {
    display: flex;
    flex: 1;
    gap: 0.15in;
    min-height: 0;
  }
  .words {
    flex: 1;
    overflow: hidden;
    overflow-wrap: anywhere;
  }
  .words p {
    margin: 0 0 2pt;
  }
  .title {
    max-height: 2.4em;
    overflow: hidden;
    font-size: 13pt;
    font-weight: 700;
  }
  .code {
    font:
      700 12pt ui-monospace,
      monospace;
  }
  .square {
    width: 0.95in;
    height: 0.95in;
  }
  .bars {
    width: 100%;
    height: 0.55in;
  }
</style>`;

/** Each label has a QR code for a phone's camera and, where it fits, Code 128 for a scanner that reads only bars. */
export async function labelsPage(
  labels: readonly Label[],
  onProgress?: (drawn: number) => void,
): Promise<string> {
  const { toSVG } = await import("bwip-js/generic");
  const picture = (bcid: string, text: string): string => {
    const stretching = toSVG({
      bcid,
      text,
      paddingwidth: bcid === "code128" ? QUIET_MODULES : 0,
    }).replace("<svg ", '<svg preserveAspectRatio="none" ');
    return `data:image/svg+xml,${encodeURIComponent(stretching)}`;
  };

  const drawn: Markup[] = [];
  for (const { title, subtitle, barcode } of labels) {
    drawn.push(
      html`<article>
        <div class="top">
          <div class="words">
            <p class="title">${title}</p>
            <p>${subtitle}</p>
            <p class="code">${barcode}</p>
          </div>
          <img class="square" alt="" src="${picture("qrcode", barcode)}" />
        </div>
        ${fitsInBars.test(barcode) && html`<img class="bars" alt="" src="${picture("code128", barcode)}" />`}
      </article>`,
    );
    if (drawn.length % 20 === 0) {
      onProgress?.(drawn.length);
      // Lets the page paint during a long run.
      await new Promise((resume) => setTimeout(resume));
    }
  }
  return printablePage({
    title: "Labels",
    head: sheet,
    body: html`<main>${drawn}</main>`,
  });
}
