/** A browser that does not know the permission never changes it. @param {PermissionName} name @param {() => void} onChange */
export function watchPermission(name, onChange) {
  navigator.permissions?.query({ name }).then(
    status => status.addEventListener('change', onChange),
    () => {},
  );
}
