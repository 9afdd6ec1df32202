import { yupResolver } from "@hookform/resolvers/yup";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { FooterAction } from "@/components/FooterAction";
import { FormTextField } from "@/components/FormTextField";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { useAdapters } from "@/contexts/AdaptersContext";
import {
  applyMenuItemFields,
  buildMenuItemSchema,
  getMenuItemFields,
  groupMenuItems,
  type MenuItemFields,
} from "@/domain/menu";
import { useAsyncTask } from "@/hooks/useAsyncTask";

import { DeleteMenuItemButton } from "./DeleteMenuItemButton";
import { MenuSectionField } from "./MenuSectionField";
import type { Menu } from "./useMenu";

interface MenuItemFormProps {
  menu: Menu;
  /** Null creates an item. */
  menuItemId: string | null;
}

export function MenuItemForm({ menu: { venue, menuItems }, menuItemId }: MenuItemFormProps): ReactElement {
  const { backend } = useAdapters();
  const saving = useAsyncTask();
  const [isSaved, setIsSaved] = useState(false);
  // Read once, so that the form does not change when its own write or deletion reaches the listener.
  const [editedItem] = useState(() => menuItems.find(({ id }) => id === menuItemId));
  const [newItem] = useState(() => ({ id: randomUUID(), available: true, createdAt: Date.now() }));
  const { control, handleSubmit, setFocus, formState } = useForm<MenuItemFields>({
    defaultValues: getMenuItemFields(editedItem, venue.currency),
    resolver: yupResolver(buildMenuItemSchema(venue.currency)),
  });
  const closeForm = (): void => setIsSaved(true);

  function saveItem(fields: MenuItemFields): void {
    const baseItem = menuItems.find(({ id }) => id === menuItemId) ?? newItem;
    const menuItem = applyMenuItemFields(baseItem, fields, venue);
    saving.runTask(() => backend.saveDocument("menuItems", menuItem.id, menuItem), { onSuccess: closeForm });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={editedItem ? "Edit item" : "New item"}
          actions={editedItem && <DeleteMenuItemButton menuItem={editedItem} onDeleted={closeForm} />}
        />
      }
      footer={
        <FooterAction
          label={editedItem ? "Save" : "Add to menu"}
          onPress={() => void handleSubmit(saveItem)()}
          isPending={saving.isPending}
          error={saving.error}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("description")}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        hint="One short line. Mention any allergens."
        returnKeyType="next"
        onSubmitEditing={() => setFocus("price")}
      />
      <FormTextField control={control} name="price" label={`Price in ${venue.currency}`} inputMode="decimal" />
      <MenuSectionField control={control} existingSections={groupMenuItems(menuItems).map(({ title }) => title)} />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
