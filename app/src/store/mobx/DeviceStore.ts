import { makeAutoObservable } from 'mobx';

import { deviceDate } from '../../helpers/utils/dates';

export class DeviceStore {
  isOnline = true;
  today = deviceDate();

  constructor() {
    makeAutoObservable(this);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
  }

  checkDate(): void {
    this.today = deviceDate();
  }
}
