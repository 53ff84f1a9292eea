import { expect, jest, test } from "@jest/globals";
import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { printHtml, shareHtml } from "@/services/printer";

jest.mock("expo-print");
jest.mock("expo-sharing");

const html = "<p>Receipt</p>";

test("printHtml passes the page with margins", async () => {
  await printHtml(html);
  expect(printAsync).toHaveBeenCalledWith({
    html,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test("closing the print dialog is not an error", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(
    Object.assign(new Error("Printing did not complete"), {
      code: "ERR_PRINT_INCOMPLETE",
    }),
  );
  await expect(printHtml(html)).resolves.toBeUndefined();
});

test("any other print failure rejects", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error("Printer failed"));
  await expect(printHtml(html)).rejects.toThrow("Printer failed");
});

test("shareHtml shares a PDF named after the title", async () => {
  const printedFile = new File(Paths.cache, "printed.pdf");
  printedFile.create();
  jest
    .mocked(printToFileAsync)
    .mockResolvedValueOnce({ uri: printedFile.uri, numberOfPages: 1 });

  await shareHtml(html, "Receipt 00417 1/8");

  const [sharedUri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(sharedUri).toMatch(/\/Receipt-00417-1-8\.pdf$/);
  expect(new File(sharedUri).exists).toBe(true);
  expect(options).toMatchObject({ mimeType: "application/pdf" });
});
