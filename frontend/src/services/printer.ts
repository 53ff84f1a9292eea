import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export const canShare: boolean = true;

/** In points. iOS takes its page margins from this option, and Android from the page's CSS. */
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

/** iOS reports a print dialog that was closed without printing as an error. */
function wasCancelled(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_PRINT_INCOMPLETE"
  );
}

/** Opens the system's print dialog on a whole HTML page. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    if (!wasCancelled(error)) throw error;
  }
}

/** Opens the share sheet on the page, as a PDF named after `title`. */
export async function shareHtml(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins });
  const named = new File(Paths.cache, `${title.replace(/\W+/g, "-")}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: title,
  });
}
