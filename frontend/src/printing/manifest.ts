import {
  formatLbs,
  formatNumber,
  formatTemperature,
  plural,
} from "@milkshed/domain/format";
import { scaleTotal, varianceOf } from "@milkshed/domain/loads";
import { formatDay, formatMoment, dayOf } from "@milkshed/domain/time";
import { loadLooks } from "@/constants/statuses";
import { standing } from "@/day/loads";
import { plantName, producerName, truckName } from "@/day/names";
import { describeVariance } from "@/forms/delivery/varianceWords";
import type { HaulView, LoadView } from "@/sync/views";
import { html, type Markup } from "./html";
import { factTable, printablePage } from "./page";

type Names = Pick<
  HaulView,
  "dairy" | "user" | "producers" | "plants" | "trucks"
>;

function ticketTable(names: Names, load: LoadView): Markup {
  const { timeZone, temperatureUnit } = names.dairy;
  const tickets = standing(load.tickets);
  const rows = tickets.map(
    (ticket) =>
      html`<tr>
        <td>${names.producers[ticket.producerId]?.producerNo}</td>
        <td>
          <div class="text">${producerName(names, ticket.producerId)}</div>
          ${ticket.note && html`<small class="text">${ticket.note}</small>`}
        </td>
        <td>${formatMoment(ticket.pickedAt, timeZone)}</td>
        <td class="text">${ticket.sampleBarcode ?? "None"}</td>
        <td class="figure">
          ${formatTemperature(ticket.tempC, temperatureUnit)}
        </td>
        <td class="figure">${formatNumber(ticket.lbs)}</td>
      </tr>`,
  );
  return html`<h2>Pickups</h2>
    <table>
      <thead>
        <tr>
          <th>No.</th>
          <th>Producer</th>
          <th>Picked up</th>
          <th>Sample</th>
          <th class="figure">Temp.</th>
          <th class="figure">Pounds</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
      <tfoot>
        <tr>
          <th colspan="5">Total of ${plural(tickets.length, "ticket")}</th>
          <td class="figure">${formatLbs(load.totalLbs)}</td>
        </tr>
      </tfoot>
    </table>`;
}

function deliveryTable(names: Names, load: LoadView): Markup | null {
  const scaleLbs = scaleTotal(load.deliveries);
  if (scaleLbs === 0) return null;
  const rows = standing(load.deliveries).map(
    ({ plantId, unloadedAt, grossLbs, tareLbs, scaleLbs: netLbs }) =>
      html`<tr>
        <td class="text">${plantName(names, plantId)}</td>
        <td>${formatMoment(unloadedAt, names.dairy.timeZone)}</td>
        ${[grossLbs, tareLbs, netLbs].map((lbs) => html`<td class="figure">${lbs && formatNumber(lbs)}</td>`)}
      </tr>`,
  );
  return html`<h2>Deliveries</h2>
    <table>
      <thead>
        <tr>
          <th>Plant</th>
          <th>Unloaded</th>
          <th class="figure">Gross</th>
          <th class="figure">Tare</th>
          <th class="figure">Net</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
      <tfoot>
        <tr>
          <th colspan="4">Scale total</th>
          <td class="figure">${formatLbs(scaleLbs)}</td>
        </tr>
      </tfoot>
    </table>
    ${load.status === "closed" && html`<p>${describeVariance(varianceOf(load.totalLbs, scaleLbs))}</p>`}`;
}

/** The page that travels with a load to the plant. */
export function manifestPage(names: Names, load: LoadView): string {
  const { dairy, user } = names;
  const facts = factTable([
    ["Date", formatDay(dayOf(load.createdAt, dairy.timeZone), "year")],
    ["Tanker", truckName(names, load.truckId)],
    ["Hauler", user.name],
    ["Licence", user.licenceNo],
    ["Seals", load.seals.join(", ") || "None recorded"],
    ["Status", loadLooks[load.status].label],
    ["Why cancelled", load.cancelReason],
  ]);
  return printablePage({
    title: "Load manifest",
    dairyName: dairy.name,
    head: html`<style>
      td {
        white-space: nowrap;
      }
      tfoot {
        display: table-row-group;
      }
      footer {
        display: flex;
        gap: 24pt;
        margin-top: 44pt;
        break-inside: avoid;
      }
      footer div {
        flex: 1;
        padding-top: 2pt;
        border-top: 0.5pt solid;
      }
    </style>`,
    body: html`${facts} ${ticketTable(names, load)}
      ${deliveryTable(names, load)}
      <footer>
        <div>Hauler’s signature</div>
        <div>Receiver’s signature</div>
      </footer>`,
  });
}
