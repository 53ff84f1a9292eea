/** A browser cannot hand over a PDF, though its print dialog can save one. */
export const canShare: boolean = false;

// It stays until the next print, since some browsers return from print() while they still need it.
let lastFrame: HTMLIFrameElement | undefined;

/** Prints a whole HTML page from a hidden frame. expo-print would print the app's own screen here. */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.title = "Printout";
  frame.ariaHidden = "true";
  frame.tabIndex = -1;
  frame.srcdoc = html;
  Object.assign(frame.style, {
    position: "fixed",
    width: "0",
    height: "0",
    border: "0",
  });
  lastFrame?.remove();
  lastFrame = frame;

  await new Promise((loaded) => {
    frame.addEventListener("load", loaded, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export function shareHtml(html: string, _title: string): Promise<void> {
  return printHtml(html);
}
