export const InventorySection = () => null;
