import { rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import bwip from "bwip-js/node";
import { chromiumOptions } from "../../dev/chromium";
import { expect, test } from "./fixtures";
import { button, onScreen, startShift, textbox } from "./hauler-steps";
import { expectStored, smallChart } from "./pickup-steps";

const video = join(tmpdir(), `milkshed-vial-${process.pid}.y4m`);

/** One grey frame of a Code 128 label, in the raw format that Chromium's fake camera plays. */
function filmLabel(code: string): Buffer {
  const [width, height, barWidth] = [640, 480, 4];
  const [{ sbs }] = bwip.raw("code128", code, "") as { sbs: number[] }[];
  const bars = Buffer.concat(
    sbs.map((size, index) =>
      Buffer.alloc(size * barWidth, index % 2 ? 235 : 16),
    ),
  );
  const picture = Buffer.alloc(width * height, 235);
  for (let line = 180; line < 300; line++)
    bars.copy(picture, line * width + (width - bars.length) / 2);
  const header = Buffer.from(
    `YUV4MPEG2 W${width} H${height} F30:1 Ip A1:1 C420jpeg\nFRAME\n`,
  );
  return Buffer.concat([
    header,
    picture,
    Buffer.alloc((width * height) / 2, 128),
  ]);
}

test.use({
  launchOptions: chromiumOptions([
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${video}`,
  ]),
});
test.beforeAll(() => writeFileSync(video, filmLabel("S-1001")));
test.afterAll(() => rmSync(video));

test("with no signal a ticket takes three taps, and the camera catches its vial the second time", async ({
  dairy,
  open,
}) => {
  await dairy.addRoute("North", [
    await dairy.addFarm("Alder Creek", { tank: { chart: smallChart } }),
    await dairy.addFarm("Birch Hollow"),
  ]);
  const page = await open(dairy.hauler, {
    permissions: ["geolocation", "camera"],
  });
  await startShift(page);
  await page.context().setOffline(true);

  await button(page, "Start pickup").tap();
  await expect(textbox(page, "Stick reading")).toBeFocused();
  await page.keyboard.type("15\n");
  await expect(textbox(page, "Milk temperature")).toBeFocused();
  await page.keyboard.type("3.5");
  await button(page, "Scan sample vial").tap();
  await expect(textbox(page, "Sample vial")).toHaveValue("S-1001");
  await button(page, "Save ticket").tap();
  await expect(onScreen(page)).toContainText("1 ticket not synced");

  await button(page, "Start pickup").tap();
  await button(page, "Scan sample vial").tap();
  await expect(page.getByText("Sample already used")).toBeVisible();
  await expect(button(page, "Save ticket")).toBeDisabled();

  await page.context().setOffline(false);
  await expectStored(dairy).toMatchObject([
    { lbs: 1500, sampleBarcode: "S-1001" },
  ]);
});
