export function startPhoneServices(): void {}
