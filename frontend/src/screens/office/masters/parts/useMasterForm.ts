import type { DefaultValues, FieldValues, Path } from "react-hook-form";
import { useServerForm } from "@/forms/useServerForm";
import type { SubmitForm } from "@/hooks/useSubmitForm";
import { showToast } from "@/stores/toast";
import type * as z from "zod";

export interface EditorProps<Master> {
  /** Absent for a new one. */
  before?: Master;
  onClose: () => void;
  onAdded?: (id: string) => void;
}

interface MasterFormOptions<Text, Checked> extends EditorProps<{ id: string }> {
  noun: string;
  schema: z.ZodType<Checked, Text>;
  text: NoInfer<DefaultValues<Text>>;
  add: (fields: Checked) => Promise<{ id: string; warning?: string }>;
  change: (id: string, fields: Partial<Checked>) => Promise<unknown>;
}

interface MasterForm<Text extends FieldValues, Checked> {
  form: SubmitForm<Text, Checked>["form"];
  /** For a FormSheet. */
  sheet: {
    title: string;
    saveLabel: string;
    state: SubmitForm<Text, Checked>;
    onClose: () => void;
  };
  /** For a FormField, whose Enter moves to `next` or else saves. */
  field: (
    name: Path<Text>,
    next?: Path<Text>,
  ) => {
    name: Path<Text>;
    control: SubmitForm<Text, Checked>["form"]["control"];
  };
}

/** Adds a master or edits one. An edit sends only what was typed over, so it undoes nobody else's. */
export function useMasterForm<
  Text extends FieldValues,
  Checked extends FieldValues,
>({
  noun,
  schema,
  text,
  add,
  change,
  before,
  onClose,
  onAdded,
}: MasterFormOptions<Text, Checked>): MasterForm<Text, Checked> {
  const state: SubmitForm<Text, Checked> = useServerForm(
    schema,
    text,
    async (fields) => {
      if (before) {
        const typedOver = Object.entries(fields).filter(
          ([name]) => name in dirtyFields,
        );
        await change(
          before.id,
          Object.fromEntries(typedOver) as Partial<Checked>,
        );
        showToast({ title: "Changes saved" });
      } else {
        const { id, warning } = await add(fields);
        showToast({
          title: `New ${noun} added`,
          body: warning,
          tone: warning ? "warn" : "ok",
        });
        onAdded?.(id);
      }
      onClose();
    },
  );
  const { form } = state;
  const { dirtyFields } = form.formState;

  return {
    form,
    sheet: {
      title: `${before ? "Edit" : "New"} ${noun}`,
      saveLabel: `Save ${noun}`,
      state,
      onClose,
    },
    field: (name, next) => ({
      name,
      control: form.control,
      autoComplete: "off",
      ...state.getReturnKeyProps(next),
    }),
  };
}
