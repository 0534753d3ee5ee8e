/** Returns the ids of the members of a group whose type is in `types`, or an empty array for any other `device`. */
export function listGroupMemberIds(device, types) {
    return device?.memberIds?.filter((_, index) => types.includes(device.memberTypes[index])) ?? [];
}
