import {
  repeatRoute,
  type RouteProgress,
} from "@milkshed/domain/endpoints/routes";
import { plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { FormDatePicker, FormPicker } from "@/components/FormPicker";
import { FieldRow, FormSheet } from "@/components/office/FormSheet";
import { useServerForm } from "@/forms/useServerForm";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";
import {
  readRepeat,
  repeatOptions,
  repeatTextSchema,
  suggestedUntil,
} from "./repeatText";

export function RepeatSheet({
  route,
  onClose,
}: {
  route: RouteProgress;
  onClose: () => void;
}): ReactElement {
  const write = useWrite("routes");
  const state = useServerForm(
    repeatTextSchema,
    { every: "1", until: suggestedUntil(route.repeatsUntil ?? route.date) },
    async (text) => {
      const { added } = await write(repeatRoute, {
        params: { id: route.id },
        body: readRepeat(text),
      });
      showToast({
        title:
          added > 0
            ? `Planned for ${plural(added, "more day")}`
            : "Those days were already planned",
      });
      onClose();
    },
  );
  const { control } = state.form;

  return (
    <FormSheet
      title={`Repeat ${route.name}`}
      subtitle="Each day gets its own copy, which you can change alone."
      saveLabel="Repeat route"
      state={state}
      onClose={onClose}
    >
      <FieldRow>
        <FormPicker
          control={control}
          name="every"
          label="Repeat"
          options={repeatOptions}
        />
        <FormDatePicker
          control={control}
          name="until"
          label="Until"
          min={route.date}
        />
      </FieldRow>
    </FormSheet>
  );
}
