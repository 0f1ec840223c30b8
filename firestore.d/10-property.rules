    // Property

    match /complexes/{complexId} {
      function isValidOffice(data) {
        let emergencyPhone = data.get('emergencyPhone', null);
        let officeHours = data.get('officeHours', null);
        return isOptionalPhone(data.get('officePhone', null))
          && (isOptionalPhone(emergencyPhone) || emergencyPhone.matches('[0-9]{2,6}'))
          && (officeHours == null || isText(officeHours, 1, 200));
      }

      allow get: if request.auth != null;
      allow update: if isManager(complexId)
        && changesOnly(['officePhone', 'emergencyPhone', 'officeHours'])
        && isValidOffice(request.resource.data);
    }

    match /towers/{towerId} {
      function isValidTower(data) {
        return isManager(data.complexId) && isId(towerId)
          && hasExactKeys(['complexId', 'name', 'sort'])
          && isText(data.name, 1, 40) && data.sort is int;
      }

      allow read: if request.auth != null;
      allow create: if isValidTower(request.resource.data);
      allow update: if isValidTower(request.resource.data) && changesOnly(['name', 'sort']);
    }

    match /areas/{areaId} {
      function isValidArea(data) {
        return isManager(data.complexId) && isId(areaId)
          && hasExactKeys(['complexId', 'name', 'towerId', 'active', 'sort'])
          && isText(data.name, 1, 40) && data.active is bool && data.sort is int;
      }

      function hasValidTower(data) {
        return data.towerId == null || isInComplex('towers', data.towerId, data.complexId);
      }

      allow read: if isMember(resource.data.complexId);
      allow create: if isValidArea(request.resource.data) && hasValidTower(request.resource.data);
      allow update: if isValidArea(request.resource.data)
        && (changesOnly(['name', 'active', 'sort'])
          || (changesOnly(['name', 'active', 'sort', 'towerId']) && hasValidTower(request.resource.data)));
    }
