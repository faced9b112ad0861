export function createImageExportServices() {
  return {};
}
