import type {
  ImportChange,
  ImportPreview,
} from "@milkshed/domain/endpoints/master-files";
import { formatNumber, plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { TitleCell } from "@/components/office/cells";
import { DataTable } from "@/components/office/DataTable";
import { RowList } from "@/components/office/RowList";
import {
  type Column,
  HEAD_HEIGHT,
  ROW_HEIGHT,
} from "@/components/office/tableColumns";
import { StatTile } from "@/components/StatTile";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";

const PROBLEMS_SHOWN = 50;

const columns: Column<ImportChange>[] = [
  { title: "Line", width: 66, drop: 1, cell: ({ line }) => line },
  {
    title: "Producer or tank",
    width: 150,
    grow: 1,
    cell: ({ producerNo, producerName, tankName }) => (
      <TitleCell
        title={tankName ?? producerName}
        subtitle={tankName ? producerName : producerNo}
      />
    ),
  },
  {
    title: "Change",
    width: 104,
    drop: 2,
    cell: ({ added }) =>
      added ? (
        <StatusPill label="New" tone="ok" />
      ) : (
        <StatusPill label="Changed" tone="warn" />
      ),
  },
  {
    title: "Details",
    width: 170,
    grow: 2,
    cell: ({ details }) => (
      <Txt variant="small" numberOfLines={3}>
        {details.join(" · ")}
      </Txt>
    ),
  },
];

export function ImportReview({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const styles = useStyles();
  const { changes, problems, notes } = preview;
  if (problems.length > 0) return <Problems problems={problems} />;

  const added = changes.filter((change) => change.added);
  const tanks = added.filter(({ tankName }) => tankName).length;
  const producers = added.length - tanks;
  return (
    <>
      <View style={styles.tiles}>
        <StatTile
          tone="ok"
          value={formatNumber(producers)}
          label={producers === 1 ? "New producer" : "New producers"}
        />
        <StatTile
          tone="info"
          value={formatNumber(tanks)}
          label={tanks === 1 ? "New tank" : "New tanks"}
        />
        <StatTile
          tone="warn"
          value={formatNumber(changes.length - added.length)}
          label="Changed"
        />
      </View>
      {notes.length > 0 && (
        <Notice tone="warn" title="Worth a look" body={notes.join("\n")} />
      )}
      <View style={styles.table}>
        <DataTable
          label="What will change"
          columns={columns}
          rows={changes}
          rowKey={({ line, tankName }) => `${line} ${tankName ?? ""}`}
          empty={{
            icon: "checkmark-done-outline",
            tone: "ok",
            title: "Nothing to import",
            body: "Milkshed already has everything in this file.",
          }}
        />
      </View>
    </>
  );
}

function Problems({ problems }: Pick<ImportPreview, "problems">): ReactElement {
  const hidden = problems.length - PROBLEMS_SHOWN;
  return (
    <>
      <Notice
        tone="danger"
        title={`${plural(problems.length, "line needs", "lines need")} fixing`}
        body="Nothing has been imported. Correct the file and choose it again."
      />
      <RowList>
        {problems.slice(0, PROBLEMS_SHOWN).map(({ line, message }) => (
          <ListRow key={line} title={`Line ${line}`} subtitle={message} />
        ))}
        {hidden > 0 && <ListRow title={`And ${plural(hidden, "more line")}`} />}
      </RowList>
    </>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    tiles: { flexDirection: "row", gap: space.md },
    // Half a row shows that there are more.
    table: {
      height: HEAD_HEIGHT + 4.5 * ROW_HEIGHT,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: p.line,
    },
  }),
);
